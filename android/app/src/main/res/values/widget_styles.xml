<resources>
    <style name="CellIcon" parent="">
        <item name="android:adjustViewBounds">true</item>
        <item name="android:layout_gravity">center</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_width">wrap_content</item>
        <item name="android:visibility">gone</item>
    </style>

    <!-- The text size is in dp because the grid metrics reserve a fixed height for the label. -->
    <style name="CellLabel" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:gravity">center_horizontal|bottom</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:layout_height">16dp</item>
        <item name="android:layout_width">match_parent</item>
        <item name="android:paddingHorizontal">2dp</item>
        <item name="android:singleLine">true</item>
        <item name="android:textColor">@color/on_surface</item>
        <item name="android:textSize">11dp</item>
        <item name="android:visibility">gone</item>
    </style>

    <style name="CellClock" parent="">
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:format12Hour">h:mm a</item>
        <item name="android:format24Hour">HH:mm</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:layout_gravity">center</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_width">wrap_content</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/on_surface</item>
        <item name="android:textStyle">bold</item>
    </style>

    <!-- A text appearance for white text on any wallpaper. The lengths are in pixels. -->
    <style name="ShadowedText" parent="">
        <item name="android:shadowColor">@color/text_shadow</item>
        <item name="android:shadowDy">1</item>
        <item name="android:shadowRadius">4</item>
    </style>
</resources>
