<resources>
    <string name="app_name">Pegboard</string>
    <string name="widget_name">Layout</string>
    <string name="widget_description">Your apps, websites and live tiles, one tap away.</string>

    <string name="add_items">Add items</string>
    <string name="choose_layout">Choose a layout</string>
    <string name="edit_layout">Edit %1$s</string>
    <string name="tap_to_choose">Tap to choose</string>
    <string name="tap_to_unlock">Tap to unlock</string>
    <string name="trial_ended">Trial ended</string>

    <string name="close">Close</string>
    <string name="create_layout">Create a layout</string>
    <string name="no_layouts">No layouts yet</string>
    <string name="no_layouts_hint">Create a layout in Pegboard, then tap this widget to choose it.</string>
    <string name="selected">Selected</string>
</resources>
