"""Text recognition for photographed vet documents."""
