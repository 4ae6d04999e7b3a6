"""The `gateline` command: thin layers over the service functions that the API uses."""
