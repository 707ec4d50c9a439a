import type { InstalledApp } from '../types/services';

/** iOS answers canOpenURL for at most 25 schemes. Info.plist declares these and `tel`. */
export const QUERIED_APPS: readonly InstalledApp[] = [
  { name: 'WhatsApp', target: 'whatsapp://' },
  { name: 'Instagram', target: 'instagram://' },
  { name: 'YouTube', target: 'youtube://' },
  { name: 'Facebook', target: 'fb://' },
  { name: 'TikTok', target: 'snssdk1233://' },
  { name: 'Spotify', target: 'spotify://' },
  { name: 'Google Maps', target: 'comgooglemaps://' },
  { name: 'Gmail', target: 'googlegmail://' },
  { name: 'Google Chrome', target: 'googlechrome://' },
  { name: 'Messenger', target: 'fb-messenger://' },
  { name: 'Snapchat', target: 'snapchat://' },
  { name: 'Telegram', target: 'tg://' },
  { name: 'X', target: 'twitter://' },
  { name: 'Netflix', target: 'nflx://' },
  { name: 'Amazon', target: 'com.amazon.mobile.shopping://' },
  { name: 'Reddit', target: 'reddit://' },
  { name: 'Discord', target: 'discord://' },
  { name: 'Slack', target: 'slack://' },
  { name: 'Uber', target: 'uber://' },
  { name: 'LinkedIn', target: 'linkedin://' },
  { name: 'Pinterest', target: 'pinterest://' },
  { name: 'ChatGPT', target: 'chatgpt://' },
  { name: 'Microsoft Outlook', target: 'ms-outlook://' },
  { name: 'Google Photos', target: 'googlephotos://' },
];
