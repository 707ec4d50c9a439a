<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/surface" />
    <stroke android:width="1px" android:color="@color/outline" />
    <corners android:radius="@dimen/card_corner_radius" />
</shape>
