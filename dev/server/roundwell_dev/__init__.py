"""The development server: the real API with simulated providers, seed data and a console."""
