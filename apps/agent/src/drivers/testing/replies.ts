import type { Replies } from '@rigdeck/simulator';

const board = {
  'GHS 5s': 95000,
  Elapsed: 60,
  chain_acn1: 76,
  temp_pcb1: '40-41-55-56',
  fan1: 4000,
};
const described = (Description: string, lists: object) => ({ STATUS: [{ Description }], ...lists });
const stats = (Type: string) => ({ STATS: [{ Type }, board] });
const owners = { URL: 'pool.example.com:3333', User: 'owner.rig', 'Stratum Active': true };
const pools = { POOLS: [owners] };
const fee = { ...owners, URL: 'fee.example.com:1', User: 'maker' };
const rate = { gigahash_per_second: 95000 };

/** Each hashes 95 TH/s for the owner's pool. A key is the firmware, then what sets the case apart. */
export const handWritten = {
  antminer: {
    'tcp stats': stats('Antminer S19'),
    'tcp pools': pools,
    'GET /cgi-bin/get_system_info.cgi': { minertype: 'Antminer S19', macaddr: '02:00:00:00:00:01' },
    'GET /cgi-bin/get_miner_conf.cgi': { pools: [{ url: 'a:1' }], 'bitmain-work-mode': '0' },
    'GET /cgi-bin/summary.cgi': { SUMMARY: [{ status: [{ type: 'fans', status: 's' }] }] },
  },
  luxos: {
    'tcp version': { VERSION: [{ LUXminer: '2025.4.8', Type: 'Antminer S19' }] },
    'tcp stats': described('LUXminer 2025.4.8', stats('Antminer S19')),
    'tcp config': described('LUXminer 2025.4.8', { CONFIG: [{ CurtailMode: 'None' }] }),
    'tcp events': { EVENTS: [{ Code: 'MINER_TUNED' }] },
    'tcp pools': pools,
  },
  'vnish on port 4028': {
    'tcp version': { VERSION: [{ Type: 'Antminer S9' }] },
    'tcp stats': stats('Antminer S9 (vnish 3.8.6)'),
    'tcp pools': { POOLS: [{ ...fee, POOL: 3 }, { ...fee, POOL: 1, Type: 1 }, owners] },
  },
  'vnish by REST': {
    'GET /api/v1/info': { fw_name: 'Vnish', miner: 'Antminer S19', hr_measure: 'GH/s' },
    'GET /api/v1/summary': {
      miner: {
        miner_status: { miner_state: 'mining' },
        hr_realtime: 95000,
        chains: [{ id: 1, pcb_temp: { max: 50 }, status: { state: 'mining' } }],
        pools: [
          { url: 'fee.example.com:1', pool_type: 'DevFee', status: 'active' },
          { url: owners.URL, user: owners.User, pool_type: 'UserPool', status: 'active' },
        ],
      },
    },
  },
  'braiins on port 4028': {
    'tcp version': { VERSION: [{ BOSer: '0.1.0' }] },
    'tcp summary': described('BOSer 0.1.0', { SUMMARY: [{ 'MHS 5s': 95e6 }] }),
    'tcp pools': pools,
  },
  'braiins by REST': {
    'GET /api/v1/version/': { major: 1 },
    'GET /api/v1/miner/details': { status: 2, system_uptime_s: 60 },
    'GET /api/v1/miner/stats': { miner_stats: { real_hashrate: { last_5s: rate } } },
    'GET /api/v1/pools/': [{ pools: [{ url: owners.URL, user: owners.User, active: true }] }],
    'GET /api/v1/miner/errors': {
      errors: [{ timestamp: '2015-01-01T00:00:37Z', error_codes: [{ code: 'E0001' }] }],
    },
  },
  'whatsminer-v2': {
    'tcp status': { Msg: { mineroff: 'false', FirmwareVersion: '20230803' } },
    'tcp get_miner_info': { Msg: { mac: '02:00:00:00:00:01', ledstat: 'auto' } },
    'tcp get_token': { Msg: { time: '5626', salt: 'BQ5hoXV9', newsalt: 'jbzkfQls' } },
    'tcp get_error_code': { Msg: { error_code: [] } },
    'tcp summary': { SUMMARY: [{ 'HS RT': 95e6, Power: 3000, Elapsed: 60 }] },
    'tcp devs': { DEVS: [{ Temperature: 70, 'Chip Temp Max': 95 }] },
    'tcp pools': pools,
  },
  'whatsminer-v3': {
    'tcp4433 get.device.info': { code: 0, msg: { miner: { working: 'true' }, salt: 'BQ5hoXV9' } },
    'tcp4433 get.miner.status summary': {
      code: 0,
      msg: { summary: { 'hash-realtime': 95, 'board-temperature': [60, 61] } },
    },
    'tcp4433 get.miner.status pools': {
      code: 0,
      msg: { pools: [{ url: owners.URL, account: owners.User, 'stratum-active': true }] },
    },
  },
  'avalon-a': {
    'tcp stats': {
      STATS: [
        { 'MM ID0': 'Ver[1246-21072802_a] SYSTEMSTATU[Work: In Work] GHSspd[95000] Fan1[1]' },
      ],
    },
    'tcp pools': pools,
  },
  bitaxe: {
    'GET /api/system/info': {
      ASICModel: 'BM1370',
      version: 'v2.14.0',
      hashRate: 95000,
      temp: 60,
      power_fault: '',
      stratumURL: 'pool.example.com',
      stratumPort: 3333,
      stratumUser: owners.User,
    },
  },
} satisfies Record<string, Replies>;
