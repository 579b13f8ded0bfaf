"""Read by gunicorn from the working directory.

The default synchronous worker takes one request at a time. The others wait in the socket's shared
queue, in order, and never behind a slow request while another process is idle.
"""

wsgi_app = "config.wsgi"
# Imports the application once, so that processes start quickly and share its memory.
preload_app = True
