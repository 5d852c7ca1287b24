import {
  type Expense,
  type ExpenseEdit,
  expenseEditSchema,
  type ExpensePage,
  type ExpenseQuery,
  expenseQuerySchema,
  type NewExpense,
  newExpenseSchema,
} from '@dutylane/domain/fleet/expense';
import { Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { Allow, type Caller, Sender } from '../http/access';
import { Id, ValidBody, ValidQuery } from '../http/input';
import { ExpensesService } from './expenses.service';

@Controller('expenses')
export class ExpensesController {
  constructor(private readonly expenses: ExpensesService) {}

  @Get()
  @Allow('fleet.manage')
  list(
    @Sender() caller: Caller,
    @ValidQuery(expenseQuerySchema) query: ExpenseQuery,
  ): Promise<ExpensePage> {
    return this.expenses.list(caller, query);
  }

  @Get(':id')
  @Allow('fleet.manage')
  find(@Sender() caller: Caller, @Id() id: string): Promise<Expense> {
    return this.expenses.find(caller, id);
  }

  @Post()
  @Allow('fleet.manage')
  add(
    @Sender() caller: Caller,
    @ValidBody(newExpenseSchema) expense: NewExpense,
  ): Promise<Expense> {
    return this.expenses.add(caller, expense);
  }

  @Patch(':id')
  @Allow('fleet.manage')
  edit(
    @Sender() caller: Caller,
    @Id() id: string,
    @ValidBody(expenseEditSchema) edit: ExpenseEdit,
  ): Promise<Expense> {
    return this.expenses.edit(caller, id, edit);
  }

  @Delete(':id')
  @Allow('fleet.manage')
  remove(@Sender() caller: Caller, @Id() id: string): Promise<Expense> {
    return this.expenses.remove(caller, id);
  }
}
