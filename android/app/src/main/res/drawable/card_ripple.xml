<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/ripple">
    <item android:id="@android:id/mask">
        <shape>
            <solid android:color="@color/surface" />
            <corners android:radius="@dimen/card_corner_radius" />
        </shape>
    </item>
</ripple>
