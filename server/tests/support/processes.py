"""Runs the server's real processes."""

import os
import re
import secrets
import signal
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
# Reached only by a failing test, so it is long enough for a heavily loaded machine.
TIMEOUT_SECONDS = 90
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


@dataclass
class ProcessGroup:
    leader: subprocess.Popen
    log_path: Path

    def kill(self):
        if self.leader.returncode is None:
            os.killpg(self.leader.pid, signal.SIGKILL)
            self.leader.wait()

    def read_log(self):
        return self.log_path.read_text()

    def wait_for_log(self, text):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while text not in self.read_log():
            assert time.monotonic() < deadline, f"{text!r} is not in the log:\n{self.read_log()}"
            time.sleep(0.05)


@dataclass
class Gunicorn:
    url: str
    processes: ProcessGroup

    def send(self, method, path, headers=None, **kwargs):
        headers = PROXY_HEADERS | (headers or {})
        return requests.request(
            method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **kwargs
        )


def build_production_environment(**overrides):
    """Return only the required variables, so that the default settings module applies."""
    return {
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "127.0.0.1",
        "NUM_PROXIES": "1",
        "CACHE_URL": "locmemcache://",
        "CELERY_BROKER_URL": "memory://",
        "DATABASE_URL": "sqlite://:memory:",
        **overrides,
    }


def run_management_command(arguments, environment):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@contextmanager
def start_module(arguments, environment, log_path):
    with log_path.open("w") as log_file:
        leader = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    processes = ProcessGroup(leader, log_path)
    try:
        yield processes
    finally:
        processes.kill()


@contextmanager
def start_gunicorn(environment, log_path):
    arguments = ["gunicorn", "--bind", "127.0.0.1:0", "--workers", "2", "--threads", "4"]
    with start_module(arguments, environment, log_path) as processes:
        processes.wait_for_log("Booting worker")
        server = Gunicorn(re.search(r"Listening at: (\S+)", processes.read_log())[1], processes)
        server.send("GET", "/health").raise_for_status()
        yield server
