<resources>
    <string name="app_name" translatable="false">Escape Room</string>
    <string name="notification_channel_id" translatable="false">bookings</string>
    <string name="notification_channel_name">Bookings and groups</string>
    <!-- The path of assets/icon.svg, in the 108 x 108 viewport of an adaptive icon. -->
    <string name="keyhole_path" translatable="false">M54,32 a13,13 0 0 1 6,24.53 l4.4,17.6 a1.5,1.5 0 0 1 -1.46,1.87 H45.06 a1.5,1.5 0 0 1 -1.46,-1.87 l4.4,-17.6 A13,13 0 0 1 54,32 Z</string>
</resources>
