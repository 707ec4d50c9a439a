<TextClock xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/clock"
    style="@style/CellClock"
    android:textAppearance="@style/ShadowedText" />
