<resources>
    <!-- The path of ios/app-icon.svg; it fits an adaptive icon's safe zone. -->
    <string name="jar_path" translatable="false">M42,27h24a2.5,2.5 0 0 1 2.5,2.5v2a2.5,2.5 0 0 1 -2.5,2.5h-24a2.5,2.5 0 0 1 -2.5,-2.5v-2a2.5,2.5 0 0 1 2.5,-2.5z M42,36.5h24c0,4 8,4.5 8,12v24.5a8,8 0 0 1 -8,8h-24a8,8 0 0 1 -8,-8v-24.5c0,-7.5 8,-8 8,-12z M54,46.5a13.5,13.5 0 0 0 0,27a13.5,13.5 0 0 0 0,-27z M52.4,52a1.6,1.6 0 0 1 3.2,0v7.1l4.8,2.9a1.6,1.6 0 0 1 -1.65,2.74l-5.57,-3.37a1.6,1.6 0 0 1 -0.78,-1.37z</string>
</resources>
