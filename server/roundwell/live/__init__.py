"""Live updates from PostgreSQL notifications to WebSockets."""
