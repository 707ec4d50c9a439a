<resources>
    <color name="launcher_icon_background">#0D0D0D</color>
    <color name="ripple">#40808080</color>
    <color name="text_shadow">#B3000000</color>
</resources>
