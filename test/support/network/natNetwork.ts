// ─── Test network: a phone behind NAT, 80 ms from the switch ─────────────────

//   the stack ── 40 ms each way ── router (NAT with random ports, loss) ── phone

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LANE } from '#dev/addresses';
import { findLanAddress } from '#dev/stack/lan';
import { eventually } from '../eventually';
import { openNamespace, runHere, type Namespace } from './namespace';

export type NatNetwork = Awaited<ReturnType<typeof openNatNetwork>>;

const DELAY_AND_JITTER_MS = '40+5';

/** From the range kept for network tests (RFC 2544). Each lane has its own part. */
const PUBLIC = `198.18.${LANE}`;
const PRIVATE = `198.19.${LANE}`;
const STACK_LINK = `nat${LANE}`;

/** Routes are added to the stack's namespace, so it must be one that has no way out. */
export async function canMakeNetworks() {
  if (process.platform !== 'linux' || process.getuid?.() !== 0) return false;
  return (await runHere('ip route show default')).stdout === '';
}

/**
 * The link has no address: Asterisk would offer it, and other lanes' browsers would see a change of
 * network. Packets for the phone's private address vanish at the router, as on the Internet.
 */
const linkStack = (router: Namespace, stackAddress: string) =>
  runHere(`
    ip link add ${STACK_LINK} type veth peer name uplink netns ${router.pid}
    ip link set ${STACK_LINK} addrgenmode none
    ip link set ${STACK_LINK} up
    ip route add ${PUBLIC}.0/24 dev ${STACK_LINK} src ${stackAddress}
    ip route add ${PRIVATE}.0/24 via ${PUBLIC}.1 src ${stackAddress}`);

/** wirefilter gives the delay, because not every kernel has netem. */
async function delayUplink(router: Namespace, folder: string) {
  await router.run(`
    ip tuntap add hub mode tap
    ip tuntap add wan mode tap
    ip link add cable type bridge
    ip link set cable arp off
    for link in uplink hub; do ip link set $link master cable; done
    for link in uplink hub wan cable; do ip link set $link up; done
    sysctl -qew net.bridge.bridge-nf-call-iptables=0`);

  const socket = join(folder, 'hub');
  router.start('vde_switch', '--hub', '--tap', 'hub', '--sock', socket);
  await eventually(async () => (await router.run('ss --unix --listening')).stdout.includes(socket));
  router.start('wirefilter', '-v', `${socket}:tap://wan`, '-d', DELAY_AND_JITTER_MS);
}

const startRouting = (router: Namespace, phone: Namespace, stackAddress: string) =>
  router.run(`
    ip address add ${PUBLIC}.1/24 dev wan
    ip route add ${stackAddress} dev wan
    ip link add lan type veth peer name radio netns ${phone.pid}
    ip address add ${PRIVATE}.1/24 dev lan
    ip link set lan up
    sysctl -qw net.ipv4.ip_forward=1
    nft 'table ip router {
      chain translate { type nat hook postrouting priority 100; }
      chain lose { type filter hook forward priority 0; }
      chain unasked { type filter hook prerouting priority 0; iifname wan ct state new drop; }
    }'`);

/** New links take a moment to come up. This asks for the stack's hardware address across them. */
async function reachesStack(router: Namespace, stackAddress: string) {
  const { stdout } = await router.run(`
    ip neighbour replace ${stackAddress} dev wan use
    sleep 0.3
    ip neighbour show ${stackAddress} nud reachable`);
  return stdout !== '';
}

export async function openNatNetwork() {
  const stackAddress = findLanAddress();
  const folder = mkdtempSync(join(tmpdir(), 'dialfinch-nat-'));
  const [router, phone] = await Promise.all([openNamespace(), openNamespace()]);
  let host = 1;

  const setRule = (chain: string, rule: string) =>
    router.run(`nft 'flush chain ip router ${chain}; add rule ip router ${chain} ${rule}'`);

  /** Loses a share of the packets in each direction. */
  const lose = (percent: number) =>
    setRule('lose', percent < 100 ? `numgen random mod 100 < ${percent} drop` : 'drop');

  /** Gives the phone new private and public addresses, as when it leaves Wi-Fi. */
  async function move() {
    host += 1;
    await router.run(`ip address add ${PUBLIC}.${host}/24 dev wan`);
    await setRule('translate', `oifname wan snat to ${PUBLIC}.${host} fully-random`);
    await phone.run(`
      ip address flush dev radio
      ip address add ${PRIVATE}.${host}/24 dev radio
      ip route replace default via ${PRIVATE}.1`);
  }

  /** The router forgets its UDP mappings. The phone is not told, and its public port changes. */
  const forgetMappings = () => router.run('conntrack --delete --proto udp');

  async function close() {
    // Left to go with the router, the link could outlast the start of the next test.
    await runHere(`ip link delete ${STACK_LINK} || true`);
    await Promise.all([router.close(), phone.close()]);
    rmSync(folder, { recursive: true, force: true });
  }

  try {
    await linkStack(router, stackAddress);
    await delayUplink(router, folder);
    await startRouting(router, phone, stackAddress);
    await phone.run('ip link set radio addrgenmode none; ip link set radio up');
    await move();
    await eventually(() => reachesStack(router, stackAddress));
  } catch (error) {
    await close();
    throw error;
  }
  return { stackAddress, folder, phone, move, forgetMappings, lose, close };
}
