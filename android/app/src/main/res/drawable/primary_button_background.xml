<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/ripple">
    <item>
        <shape>
            <solid android:color="@color/primary" />
            <corners android:radius="16dp" />
        </shape>
    </item>
</ripple>
