<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/ripple">
    <item>
        <shape>
            <solid android:color="@color/surface_variant" />
            <corners android:radius="24dp" />
        </shape>
    </item>
</ripple>
