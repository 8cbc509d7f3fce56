<resources>
    <string name="app_name">إدارة النفايات</string>
</resources>
