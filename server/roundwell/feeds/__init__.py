"""Messages from pharmacies: the order feed and its FHIR mapping."""
