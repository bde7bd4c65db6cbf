"""Health and the retention of spent rows."""
