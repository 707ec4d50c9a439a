<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:endColor="#0E142E" android:startColor="#24346B" />
    <corners android:radius="@dimen/widget_corner_radius" />
</shape>
