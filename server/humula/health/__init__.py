"""Probes for the load balancer and the process manager."""
