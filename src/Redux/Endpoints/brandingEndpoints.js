import {
  listBrandingProfiles,
  pickLogo,
  saveBrandingProfile,
} from '../../Controller/BrandingController';
import { callController, localApi } from '../localApi';

export const { endpoints: brandingEndpoints } = localApi.injectEndpoints({
  endpoints: build => ({
    listBrandingProfiles: build.query({
      queryFn: callController(listBrandingProfiles),
      providesTags: ['brandingProfile'],
    }),
    pickLogo: build.mutation({ queryFn: callController(pickLogo) }),
    saveBrandingProfile: build.mutation({
      queryFn: callController(saveBrandingProfile),
    }),
  }),
});
