<resources>
    <string name="ongoing_call">Llamada en curso</string>
</resources>
