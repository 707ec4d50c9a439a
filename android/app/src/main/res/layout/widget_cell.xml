<!-- An update shows one of the two icons, and at most one of the two labels. -->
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
                style="@style/CellIcon" />

            <ImageView
                android:id="@+id/themed_icon"
                style="@style/CellIcon"
                android:tint="@color/on_surface"
                android:tintMode="src_in" />
        </FrameLayout>

        <TextView
            android:id="@+id/label"
            style="@style/CellLabel" />

        <TextView
            android:id="@+id/shadowed_label"
            style="@style/CellLabel"
            android:textAppearance="@style/ShadowedText" />
    </LinearLayout>
</FrameLayout>
