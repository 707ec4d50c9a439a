<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:background="@drawable/card_background"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:padding="14dp">

    <ImageView
        android:id="@+id/layout_preview"
        android:layout_width="@dimen/layout_preview_width"
        android:layout_height="@dimen/layout_preview_height"
        android:background="@drawable/layout_preview_background"
        android:importantForAccessibility="no" />

    <TextView
        android:id="@+id/layout_name"
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginHorizontal="14dp"
        android:layout_weight="1"
        android:textColor="@color/on_surface"
        android:textSize="17sp" />

    <ImageView
        android:id="@+id/selected_mark"
        android:layout_width="24dp"
        android:layout_height="24dp"
        android:contentDescription="@string/selected"
        android:src="@drawable/symbol_check_circle" />
</LinearLayout>
