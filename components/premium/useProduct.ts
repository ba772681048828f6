import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppDispatch';
import { BillingError, type Product } from '@/services/billing';
import { loadProducts } from '@/store/actions/premium';
import { getErrorMessage } from '@/utils/errorMessage';

type ProductState =
  | { status: 'loading' }
  | { status: 'loaded'; product: Product }
  | { status: 'failed'; message: string };

interface ProductQuery {
  productState: ProductState;
  reloadProduct: () => void;
}

export function useProduct(): ProductQuery {
  const dispatch = useAppDispatch();
  const [productState, setProductState] = useState<ProductState>({ status: 'loading' });
  const isLoading = productState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    dispatch(loadProducts())
      .then(([product]) => {
        if (!product) {
          throw new BillingError('productUnavailable', 'getProducts returned no product');
        }
        setProductState({ status: 'loaded', product });
      })
      .catch((error) => setProductState({ status: 'failed', message: getErrorMessage(error) }));
  }, [dispatch, isLoading]);

  return { productState, reloadProduct: () => setProductState({ status: 'loading' }) };
}
