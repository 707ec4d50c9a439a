<resources>
    <!-- Equal to the tokens in src/constants/theme.ts. -->
    <color name="background">#000000</color>
    <color name="on_primary">#04210F</color>
    <color name="on_surface">#FFFFFF</color>
    <color name="on_surface_variant">#A0A0A5</color>
    <color name="outline">#2A2A2A</color>
    <color name="primary">#2ED373</color>
    <color name="surface">#0D0D0D</color>
    <color name="surface_variant">#1A1A1A</color>
    <color name="widget_background">#141414</color>

    <bool name="is_light_theme">false</bool>
</resources>
