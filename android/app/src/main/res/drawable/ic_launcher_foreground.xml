<!-- A 3 by 3 grid with a pitch of 16, inside the 66 dp safe zone. The monochrome icon uses its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#2ED373"
        android:pathData="M34.928,31.6h6.144a3.328,3.328 0 0 1 3.328,3.328v6.144a3.328,3.328 0 0 1 -3.328,3.328h-6.144a3.328,3.328 0 0 1 -3.328,-3.328v-6.144a3.328,3.328 0 0 1 3.328,-3.328z" />
    <path
        android:fillColor="#2E93FA"
        android:pathData="M50.928,31.6h6.144a3.328,3.328 0 0 1 3.328,3.328v6.144a3.328,3.328 0 0 1 -3.328,3.328h-6.144a3.328,3.328 0 0 1 -3.328,-3.328v-6.144a3.328,3.328 0 0 1 3.328,-3.328z" />
    <path
        android:fillColor="#4A4A4F"
        android:pathData="M68.24,38a1.76,1.76 0 0 1 3.52,0a1.76,1.76 0 0 1 -3.52,0z" />
    <path
        android:fillColor="#F7B500"
        android:pathData="M34.928,47.6h6.144a3.328,3.328 0 0 1 3.328,3.328v6.144a3.328,3.328 0 0 1 -3.328,3.328h-6.144a3.328,3.328 0 0 1 -3.328,-3.328v-6.144a3.328,3.328 0 0 1 3.328,-3.328z" />
    <path
        android:fillColor="#4A4A4F"
        android:pathData="M52.24,54a1.76,1.76 0 0 1 3.52,0a1.76,1.76 0 0 1 -3.52,0z" />
    <path
        android:fillColor="#4A4A4F"
        android:pathData="M68.24,54a1.76,1.76 0 0 1 3.52,0a1.76,1.76 0 0 1 -3.52,0z" />
    <path
        android:fillColor="#4A4A4F"
        android:pathData="M36.24,70a1.76,1.76 0 0 1 3.52,0a1.76,1.76 0 0 1 -3.52,0z" />
    <path
        android:fillColor="#4A4A4F"
        android:pathData="M52.24,70a1.76,1.76 0 0 1 3.52,0a1.76,1.76 0 0 1 -3.52,0z" />
    <path
        android:fillColor="#F2507B"
        android:pathData="M66.928,63.6h6.144a3.328,3.328 0 0 1 3.328,3.328v6.144a3.328,3.328 0 0 1 -3.328,3.328h-6.144a3.328,3.328 0 0 1 -3.328,-3.328v-6.144a3.328,3.328 0 0 1 3.328,-3.328z" />
</vector>
