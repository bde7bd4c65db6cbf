"""The append-only trail of access and changes."""
