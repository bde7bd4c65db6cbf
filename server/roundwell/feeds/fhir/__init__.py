"""A pure mapping from HL7 FHIR R4 onto feed orders: represent exactly, or refuse."""
