import { AxiosError } from 'axios';
import { nodeHttpAdapter } from '../nodeHttpAdapter';

const FAULT_PROBABILITY = 0.04;

/** Returns a network that sends each request to either server, and loses and repeats some. */
export const createFaultyNetwork = ({ servers, random, ledger }) => {
  const delayedRequests = [];

  const deliverRequest = async config => {
    try {
      return await nodeHttpAdapter({
        ...config,
        baseURL: random.pickItem(servers).url,
      });
    } catch (error) {
      if (error.response?.status >= 400 && error.response.status !== 401) {
        ledger.addFailure(
          'server errors',
          `${config.url}: ${error.response.data}`,
        );
      }
      throw error;
    }
  };
  const deliverDuplicate = config => deliverRequest(config).catch(() => {});

  const drawFault = name => {
    const isFault = network.hasFaults && random.drawBoolean(FAULT_PROBABILITY);
    if (isFault) {
      ledger.countEvent(name);
    }
    return isFault;
  };

  const sendRequest = async config => {
    const networkError = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    const isPush = config.url === '/sync/push';
    if (delayedRequests.length > 0 && drawFault('delayed duplicates')) {
      await deliverDuplicate(delayedRequests.shift());
    }
    if (
      isPush &&
      network.hasFaults &&
      random.drawBoolean(2 * FAULT_PROBABILITY)
    ) {
      delayedRequests.push(config);
    }
    if (drawFault('lost requests')) {
      throw networkError;
    }
    const [response] = await Promise.all([
      deliverRequest(config),
      isPush && drawFault('concurrent duplicates') && deliverDuplicate(config),
    ]);
    if (drawFault('lost responses')) {
      throw networkError;
    }
    return response;
  };

  const network = { hasFaults: false, sendRequest };
  return network;
};
