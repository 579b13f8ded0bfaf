"""Read by gunicorn from the working directory. WEB_CONCURRENCY sets the process count."""

wsgi_app = "config.wsgi"
# With threads, a slow upload or SMTP exchange does not occupy a whole process.
worker_class = "gthread"
threads = 4
