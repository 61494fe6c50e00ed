#!/bin/sh
# Usage: start.sh DIRECTORY COMMAND...
# Starts HylaFAX with two connected software modems, and Kannel, then runs COMMAND. It must be the
# first process of new network, mount and PID namespaces, so that every daemon ends with it.
set -eu
[ $$ -eq 1 ] || { echo 'start.sh must run in its own namespaces. Use npm run test:telecom.' >&2; exit 1; }

config_directory=$(dirname "$0")
work_directory=$1
shift
spool=/var/spool/hylafax

# Usage: wait_until COMMAND...
wait_until() {
  for _ in $(seq 300); do
    "$@" 2>/dev/null && return
    sleep 0.2
  done
  echo "Timed out after 60 s: $*" >&2
  exit 1
}

is_listening() { ss -Hltn "sport = :$1" | grep -q .; }

# Replaces the host's spool, modem and lock directories with empty ones, in this namespace only.
mount_private_directories() {
  cp -a "$spool/bin" "$work_directory/bin"
  for directory in "$spool" /etc/iaxmodem /var/lock; do mount -t tmpfs tmpfs "$directory"; done
  cp -a "$work_directory/bin" "$spool/bin"
  (cd "$spool" && mkdir archive client dev docq doneq etc info log pollq recvq sendq status tmp)
  cp /etc/hylafax/setup.cache /etc/hylafax/lutRS18.pcf "$config_directory/config" "$spool/etc"
  mkfifo "$spool/FIFO"
  faxadduser -f "$work_directory/hosts.hfaxd" -u 1000 -p secret -a secret naranhi
  install -m 600 "$work_directory/hosts.hfaxd" "$spool/etc"
  chown -R uucp:uucp "$spool"
}

# Usage: start_modem NAME PORT PEER_PORT
start_modem() {
  printf '%s\n' "device $work_directory/$1" 'owner uucp:uucp' 'mode 660' "port $2" 'refresh 0' \
    "server 127.0.0.1:$3" 'codec slinear' >"/etc/iaxmodem/$1"
  iaxmodem "$1" >"$work_directory/$1.log" 2>&1 &
  wait_until test -e "$work_directory/$1"
}

# Usage: start_faxgetty NAME. HylaFAX identifies a modem by its path, with underscores for slashes.
start_faxgetty() {
  modem_id=$(echo "$work_directory/$1" | tr / _)
  cat "$config_directory/config.modem" "$config_directory/config.$1" >"$spool/etc/config.$modem_id"
  faxgetty "$work_directory/$1" &
}

is_modem_idle() { grep -q idle "$spool"/status/*_"$1"; }

ip link set lo up
mount_private_directories

faxq -D &
hfaxd -d -l 127.0.0.1 -i 4559 &
start_modem sender 4570 4571
start_modem receiver 4571 4570
start_faxgetty sender
start_faxgetty receiver

bearerbox "$config_directory/kannel.conf" >"$work_directory/bearerbox.log" 2>&1 &
wait_until is_listening 13001
smsbox "$config_directory/kannel.conf" >"$work_directory/smsbox.log" 2>&1 &

wait_until is_listening 13013
wait_until is_listening 4559
wait_until is_modem_idle sender
wait_until is_modem_idle receiver
"$@"
