<!-- The glyphs are from Material Design Icons (Apache-2.0). -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="338dp"
    android:height="158dp"
    android:viewportWidth="338"
    android:viewportHeight="158">
    <group android:translateX="18.25" android:translateY="13.5">
        <path android:pathData="M14.4,0h31.2a14.4,14.4 0 0 1 14.4,14.4v31.2a14.4,14.4 0 0 1 -14.4,14.4h-31.2a14.4,14.4 0 0 1 -14.4,-14.4v-31.2a14.4,14.4 0 0 1 14.4,-14.4z">
            <aapt:attr name="android:fillColor">
                <gradient android:startColor="#3AA0FF" android:startX="17" android:startY="-6" android:endColor="#0A5CE6" android:endX="43" android:endY="66" />
            </aapt:attr>
        </path>
        <group android:scaleX="1.45" android:scaleY="1.45" android:translateX="12.6" android:translateY="12.6">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M20,8L12,13L4,8V6L12,11L20,6M20,4H4C2.89,4 2,4.89 2,6V18A2,2 0 0,0 4,20H20A2,2 0 0,0 22,18V6C22,4.89 21.1,4 20,4Z" />
        </group>
    </group>
    <group android:translateX="98.75" android:translateY="13.5">
        <path android:pathData="M14.4,0h31.2a14.4,14.4 0 0 1 14.4,14.4v31.2a14.4,14.4 0 0 1 -14.4,14.4h-31.2a14.4,14.4 0 0 1 -14.4,-14.4v-31.2a14.4,14.4 0 0 1 14.4,-14.4z">
            <aapt:attr name="android:fillColor">
                <gradient android:startColor="#45DC6E" android:startX="17" android:startY="-6" android:endColor="#17A846" android:endX="43" android:endY="66" />
            </aapt:attr>
        </path>
        <group android:scaleX="1.45" android:scaleY="1.45" android:translateX="12.6" android:translateY="12.6">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M20,2H4A2,2 0 0,0 2,4V22L6,18H20A2,2 0 0,0 22,16V4C22,2.89 21.1,2 20,2Z" />
        </group>
    </group>
    <group android:translateX="179.25" android:translateY="13.5">
        <path android:pathData="M14.4,0h31.2a14.4,14.4 0 0 1 14.4,14.4v31.2a14.4,14.4 0 0 1 -14.4,14.4h-31.2a14.4,14.4 0 0 1 -14.4,-14.4v-31.2a14.4,14.4 0 0 1 14.4,-14.4z">
            <aapt:attr name="android:fillColor">
                <gradient android:startColor="#3AD597" android:startX="17" android:startY="-6" android:endColor="#0E9A6C" android:endX="43" android:endY="66" />
            </aapt:attr>
        </path>
        <group android:scaleX="1.45" android:scaleY="1.45" android:translateX="12.6" android:translateY="12.6">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M12,11.5A2.5,2.5 0 0,1 9.5,9A2.5,2.5 0 0,1 12,6.5A2.5,2.5 0 0,1 14.5,9A2.5,2.5 0 0,1 12,11.5M12,2A7,7 0 0,0 5,9C5,14.25 12,22 12,22C12,22 19,14.25 19,9A7,7 0 0,0 12,2Z" />
        </group>
    </group>
    <group android:translateX="259.75" android:translateY="13.5">
        <path android:pathData="M14.4,0h31.2a14.4,14.4 0 0 1 14.4,14.4v31.2a14.4,14.4 0 0 1 -14.4,14.4h-31.2a14.4,14.4 0 0 1 -14.4,-14.4v-31.2a14.4,14.4 0 0 1 14.4,-14.4z">
            <aapt:attr name="android:fillColor">
                <gradient android:startColor="#FFBE45" android:startX="17" android:startY="-6" android:endColor="#FF7A1A" android:endX="43" android:endY="66" />
            </aapt:attr>
        </path>
        <group android:scaleX="1.45" android:scaleY="1.45" android:translateX="12.6" android:translateY="12.6">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M8.5,13.5L11,16.5L14.5,12L19,18H5M21,19V5C21,3.89 20.1,3 19,3H5A2,2 0 0,0 3,5V19A2,2 0 0,0 5,21H19A2,2 0 0,0 21,19Z" />
        </group>
    </group>
    <group android:translateX="18.25" android:translateY="84.5">
        <path android:pathData="M14.4,0h31.2a14.4,14.4 0 0 1 14.4,14.4v31.2a14.4,14.4 0 0 1 -14.4,14.4h-31.2a14.4,14.4 0 0 1 -14.4,-14.4v-31.2a14.4,14.4 0 0 1 14.4,-14.4z">
            <aapt:attr name="android:fillColor">
                <gradient android:startColor="#FF6482" android:startX="17" android:startY="-6" android:endColor="#E8204E" android:endX="43" android:endY="66" />
            </aapt:attr>
        </path>
        <group android:scaleX="1.45" android:scaleY="1.45" android:translateX="12.6" android:translateY="12.6">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M21,3V15.5A3.5,3.5 0 0,1 17.5,19A3.5,3.5 0 0,1 14,15.5A3.5,3.5 0 0,1 17.5,12C18.04,12 18.55,12.12 19,12.34V6.47L9,8.6V17.5A3.5,3.5 0 0,1 5.5,21A3.5,3.5 0 0,1 2,17.5A3.5,3.5 0 0,1 5.5,14C6.04,14 6.55,14.12 7,14.34V6L21,3Z" />
        </group>
    </group>
    <group android:translateX="98.75" android:translateY="84.5">
        <path android:pathData="M14.4,0h31.2a14.4,14.4 0 0 1 14.4,14.4v31.2a14.4,14.4 0 0 1 -14.4,14.4h-31.2a14.4,14.4 0 0 1 -14.4,-14.4v-31.2a14.4,14.4 0 0 1 14.4,-14.4z">
            <aapt:attr name="android:fillColor">
                <gradient android:startColor="#9A7BFF" android:startX="17" android:startY="-6" android:endColor="#5B3BE0" android:endX="43" android:endY="66" />
            </aapt:attr>
        </path>
        <group android:scaleX="1.45" android:scaleY="1.45" android:translateX="12.6" android:translateY="12.6">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M16.36,14C16.44,13.34 16.5,12.68 16.5,12C16.5,11.32 16.44,10.66 16.36,10H19.74C19.9,10.64 20,11.31 20,12C20,12.69 19.9,13.36 19.74,14M14.59,19.56C15.19,18.45 15.65,17.25 15.97,16H18.92C17.96,17.65 16.43,18.93 14.59,19.56M14.34,14H9.66C9.56,13.34 9.5,12.68 9.5,12C9.5,11.32 9.56,10.65 9.66,10H14.34C14.43,10.65 14.5,11.32 14.5,12C14.5,12.68 14.43,13.34 14.34,14M12,19.96C11.17,18.76 10.5,17.43 10.09,16H13.91C13.5,17.43 12.83,18.76 12,19.96M8,8H5.08C6.03,6.34 7.57,5.06 9.4,4.44C8.8,5.55 8.35,6.75 8,8M5.08,16H8C8.35,17.25 8.8,18.45 9.4,19.56C7.57,18.93 6.03,17.65 5.08,16M4.26,14C4.1,13.36 4,12.69 4,12C4,11.31 4.1,10.64 4.26,10H7.64C7.56,10.66 7.5,11.32 7.5,12C7.5,12.68 7.56,13.34 7.64,14M12,4.03C12.83,5.23 13.5,6.57 13.91,8H10.09C10.5,6.57 11.17,5.23 12,4.03M18.92,8H15.97C15.65,6.75 15.19,5.55 14.59,4.44C16.43,5.07 17.96,6.34 18.92,8M12,2C6.47,2 2,6.5 2,12A10,10 0 0,0 12,22A10,10 0 0,0 22,12A10,10 0 0,0 12,2Z" />
        </group>
    </group>
    <group android:translateX="179.25" android:translateY="84.5">
        <path android:pathData="M14.4,0h31.2a14.4,14.4 0 0 1 14.4,14.4v31.2a14.4,14.4 0 0 1 -14.4,14.4h-31.2a14.4,14.4 0 0 1 -14.4,-14.4v-31.2a14.4,14.4 0 0 1 14.4,-14.4z">
            <aapt:attr name="android:fillColor">
                <gradient android:startColor="#FF8A5F" android:startX="17" android:startY="-6" android:endColor="#E5455E" android:endX="43" android:endY="66" />
            </aapt:attr>
        </path>
        <group android:scaleX="1.45" android:scaleY="1.45" android:translateX="12.6" android:translateY="12.6">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M19,19H5V8H19M16,1V3H8V1H6V3H5C3.89,3 3,3.89 3,5V19A2,2 0 0,0 5,21H19A2,2 0 0,0 21,19V5C21,3.89 20.1,3 19,3H18V1M17,12H12V17H17V12Z" />
        </group>
    </group>
    <group android:translateX="259.75" android:translateY="84.5">
        <path android:pathData="M14.4,0h31.2a14.4,14.4 0 0 1 14.4,14.4v31.2a14.4,14.4 0 0 1 -14.4,14.4h-31.2a14.4,14.4 0 0 1 -14.4,-14.4v-31.2a14.4,14.4 0 0 1 14.4,-14.4z">
            <aapt:attr name="android:fillColor">
                <gradient android:startColor="#4A4F57" android:startX="17" android:startY="-6" android:endColor="#22252A" android:endX="43" android:endY="66" />
            </aapt:attr>
        </path>
        <group android:scaleX="1.45" android:scaleY="1.45" android:translateX="12.6" android:translateY="12.6">
            <path
                android:fillColor="#FFFFFF"
                android:pathData="M4,4H7L9,2H15L17,4H20A2,2 0 0,1 22,6V18A2,2 0 0,1 20,20H4A2,2 0 0,1 2,18V6A2,2 0 0,1 4,4M12,7A5,5 0 0,0 7,12A5,5 0 0,0 12,17A5,5 0 0,0 17,12A5,5 0 0,0 12,7M12,9A3,3 0 0,1 15,12A3,3 0 0,1 12,15A3,3 0 0,1 9,12A3,3 0 0,1 12,9Z" />
        </group>
    </group>
</vector>
