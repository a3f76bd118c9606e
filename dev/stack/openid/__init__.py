"""A stand-in for the OpenID providers of Apple and Google."""
