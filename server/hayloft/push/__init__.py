"""Push messages from one member's app to the other members' running apps."""
