<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/cell"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:background="@drawable/cell_ripple">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_gravity="center"
        android:gravity="center_horizontal"
        android:orientation="vertical">

        <!-- The weight shrinks the icon, not the label, when the launcher overstates the widget's height. -->
        <FrameLayout
            android:id="@+id/icon_frame"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_weight="1">

            <ImageView
                android:id="@+id/icon"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:layout_gravity="center"
                android:adjustViewBounds="true" />
        </FrameLayout>

        <!-- The text size is in dp because the grid metrics reserve a fixed height for the label. -->
        <TextView
            android:id="@+id/label"
            android:layout_width="match_parent"
            android:layout_height="16dp"
            android:ellipsize="end"
            android:gravity="center_horizontal|bottom"
            android:importantForAccessibility="no"
            android:includeFontPadding="false"
            android:paddingHorizontal="2dp"
            android:singleLine="true"
            android:textColor="@color/on_surface"
            android:textSize="11dp" />
    </LinearLayout>
</FrameLayout>
