"""Sign-in through OpenID Connect, session tokens and feed keys."""
