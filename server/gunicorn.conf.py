"""Read by gunicorn from the working directory. WEB_CONCURRENCY sets the process count."""

wsgi_app = "config.wsgi"
# Imports the application once, so that processes start quickly and share its memory.
preload_app = True

# With threads, a slow upload or SMTP exchange does not occupy a whole process.
worker_class = "gthread"
threads = 2
# A process accepts only what it can run. Other requests wait in the socket's shared queue, in
# order, and never behind one process's slow requests while another is idle.
worker_connections = threads
keepalive = 0
