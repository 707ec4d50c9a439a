<resources>
    <dimen name="card_corner_radius">22dp</dimen>
    <dimen name="layout_preview_corner_radius">10dp</dimen>
    <dimen name="layout_preview_height">60dp</dimen>
    <dimen name="layout_preview_width">128dp</dimen>
    <dimen name="screen_margin">20dp</dimen>
    <dimen name="widget_corner_radius">22dp</dimen>
</resources>
