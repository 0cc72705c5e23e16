class ContentError(Exception):
    """Invalid input from the publisher. Nothing has been stored when it is raised."""
