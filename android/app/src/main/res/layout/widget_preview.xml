<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_preview_background"
    android:importantForAccessibility="no"
    android:scaleType="fitCenter"
    android:src="@drawable/widget_preview_tiles" />
