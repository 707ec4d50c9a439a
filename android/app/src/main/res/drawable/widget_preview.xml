<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/widget_preview_background" />
    <item android:drawable="@drawable/widget_preview_tiles" />
</layer-list>
