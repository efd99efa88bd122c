"""Users, sign-in, sessions and the signed-in user's own data."""
