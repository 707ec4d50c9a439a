<resources>
    <dimen name="screen_margin">96dp</dimen>
</resources>
