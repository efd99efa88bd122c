"""Mail and push for logs that report an urgent sign."""
