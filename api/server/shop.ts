import { registerAccounts, type Accounts } from './accounts';
import { accountsEnvironment } from './accounts/environment';
import { registerCart, type Cart } from './cart';
import { registerChat } from './chat';
import { languageModelEnvironment } from './chat/environment';
import { registerCompanies } from './companies';
import { registerDelivery, type Delivery } from './delivery';
import { deliveryEnvironment } from './delivery/environment';
import { registerDocuments } from './documents';
import { registerFavourites } from './favourites';
import { registerFitment, type Fitment } from './fitment';
import { registerNotifications, type Notifications } from './notifications';
import { apnsEnvironment, fcmEnvironment } from './notifications/environment';
import { registerOfficeCatalog, type PriceLists } from './office-catalog';
import { registerOrders } from './orders';
import { registerPlates, type Plates } from './plates';
import { platesEnvironment } from './plates/environment';
import { dadataEnvironment } from './platform/dadata';
import {
  platformEnvironment,
  readEnvironment,
  s3Environment,
  sellerEnvironment,
  type Variables,
} from './platform/environment';
import { openPlatform, type DemoParts, type Platform } from './platform/platform';
import { servePlatformRoutes } from './platform/routes';
import { secureReplies, serveWebsite } from './platform/website';
import { registerPoints, type Points } from './points';
import { registerTooling } from './tooling';

export interface Shop {
  platform: Platform;
  accounts: Accounts;
  cart: Cart;
  delivery: Delivery;
  fitment: Fitment;
  notifications: Notifications;
  plates: Plates;
  points: Points;
  priceLists: PriceLists;
  /** Starts the job workers and takes requests. Gives the address that it listens on. */
  listen(): Promise<string>;
}

const ENVIRONMENT = {
  platform: platformEnvironment,
  seller: sellerEnvironment,
  s3: s3Environment,
  dadata: dadataEnvironment,
  accounts: accountsEnvironment,
  delivery: deliveryEnvironment,
  apns: apnsEnvironment,
  fcm: fcmEnvironment,
  plates: platesEnvironment,
  languageModel: languageModelEnvironment,
};

/** Opens the database and joins the concepts, from the lowest row to the highest. Nothing runs yet. */
export async function openShop(variables: Variables, demo?: DemoParts): Promise<Shop> {
  const config = readEnvironment(ENVIRONMENT, variables);
  const platform = await openPlatform(config, demo);
  const { http, jobs } = platform;
  const { CRASH_REPORT_DSN, HOST, PORT } = platform.config;

  const accounts = await registerAccounts(platform, config.accounts);
  await secureReplies(http.server, accounts.signInUrls.concat(CRASH_REPORT_DSN ?? []));
  servePlatformRoutes(platform);
  const companies = await registerCompanies(platform);
  const delivery = await registerDelivery(platform, config.delivery);
  const documents = await registerDocuments(platform);
  const points = await registerPoints(platform);
  const notifications = await registerNotifications(platform, config);

  const fitment = await registerFitment(platform);

  const plates = await registerPlates(platform, config.plates, { fitment });
  const cart = await registerCart(platform, { fitment });

  const below = { companies, delivery, documents, points, notifications, fitment, plates, cart };
  await registerOrders(platform, below);
  await registerTooling(platform, below);
  registerFavourites(platform, below);
  const priceLists = registerOfficeCatalog(platform, below);
  await registerChat(platform, config.languageModel, below);

  await serveWebsite(http.server);
  await jobs.open();

  return {
    platform,
    accounts,
    priceLists,
    ...below,
    async listen() {
      await jobs.startWorkers();
      return http.server.listen({ host: HOST, port: PORT });
    },
  };
}
