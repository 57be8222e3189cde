"""Language rules of the assistant. Nothing here reads the database or the network."""
