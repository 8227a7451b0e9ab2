<resources>
    <string name="notification_channel_name">Reservas y grupos</string>
</resources>
