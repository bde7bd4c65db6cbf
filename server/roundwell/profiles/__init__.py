"""The signed-in user's profile, duty, push token and sign-out."""
