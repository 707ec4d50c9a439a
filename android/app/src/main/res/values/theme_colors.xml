<resources>
    <!-- Equal to the tokens in src/constants/theme.ts. -->
    <color name="background">#F4F4F6</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="on_surface">#111113</color>
    <color name="on_surface_variant">#5F5F66</color>
    <color name="outline">#D9D9DE</color>
    <color name="primary">#08753A</color>
    <color name="surface">#FFFFFF</color>
    <color name="surface_variant">#EAEAED</color>
    <color name="widget_background">#FFFFFF</color>

    <bool name="is_light_theme">true</bool>
</resources>
