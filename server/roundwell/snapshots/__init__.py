"""Everything that a visit needs without a connection, per patient."""
