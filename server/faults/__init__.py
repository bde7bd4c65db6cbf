"""Fault runs against production processes on loopback: `npm run faults`."""
