<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/widget_background" />
    <stroke android:width="1px" android:color="@color/outline" />
    <corners android:radius="@dimen/layout_preview_corner_radius" />
</shape>
