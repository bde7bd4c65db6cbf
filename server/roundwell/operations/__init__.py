"""Health, retention and the audit export."""
