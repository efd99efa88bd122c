"""Development entry points, stand-ins and seed data. Production imports none of it."""
