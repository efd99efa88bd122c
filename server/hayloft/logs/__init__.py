"""Daily care logs."""
