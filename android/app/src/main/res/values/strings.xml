<resources>
    <string name="app_name" translatable="false">Lanetap</string>
</resources>
